import { useState, type ReactElement } from 'react';

import { AddButton } from '@/components/planner/AddButton';
import { describeResource, getResourceName } from '@/components/planner/options';
import { InviteSheet } from '@/components/planner/people/InviteSheet';
import { PersonSheet } from '@/components/planner/people/PersonSheet';
import { ResourceRow } from '@/components/planner/people/ResourceRow';
import { ResourceSheet } from '@/components/planner/people/ResourceSheet';
import { SearchableList } from '@/components/planner/SearchableList';
import { Banner, DetailTitle, EmptyState, NavigationBar, Screen, Tabs } from '@/components/ui';
import { useResources } from '@/hooks/use-people';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { ResourceWithUser } from '@/store/queries/people';

const peopleText = text.planner.people;

export function PeopleScreen(): ReactElement {
  const { isDemo } = useProfile();
  const query = useResources();
  const [tab, setTab] = useState<'people' | 'others'>('people');
  const [isAdding, setIsAdding] = useState(false);
  const [editedRow, setEditedRow] = useState<ResourceWithUser | null>(null);
  const rowsByTab = {
    people: query.data?.filter((row) => row.user),
    others: query.data?.filter((row) => !row.user),
  };
  const isInviting = tab === 'people' && !isDemo;
  const addAction = {
    label: isInviting ? peopleText.invite : peopleText.addResource,
    onPress: () => setIsAdding(true),
  };

  function closeSheet(): void {
    setIsAdding(false);
    setEditedRow(null);
  }

  function showSavedResource(): void {
    closeSheet();
    setTab('others');
  }

  const header = (
    <>
      <DetailTitle title={peopleText.title} />
      <Tabs
        value={tab}
        onChange={setTab}
        options={[
          { value: 'people', label: peopleText.peopleTab, count: rowsByTab.people?.length },
          { value: 'others', label: peopleText.othersTab, count: rowsByTab.others?.length },
        ]}
      />
      {isDemo && tab === 'people' && (
        <Banner icon="server-outline" message={peopleText.inviteNeedsServer} />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationBar
          actions={<AddButton {...addAction} icon={isInviting ? 'person-add' : 'add'} />}
        />
      }
    >
      <SearchableList
        query={{ data: rowsByTab[tab], error: query.error, refetch: query.refetch }}
        header={header}
        emptyState={
          <EmptyState
            icon="construct-outline"
            tone="warning"
            title={peopleText.emptyTitle}
            message={peopleText.emptyMessage}
            action={{ ...addAction, icon: 'add' }}
          />
        }
        getKey={(row) => row.resource.id}
        getSearchText={(row) => `${getResourceName(row)} ${describeResource(row)}`}
        renderRow={(row) => <ResourceRow row={row} onPress={() => setEditedRow(row)} />}
      />
      {isAdding && isInviting && <InviteSheet onClose={closeSheet} />}
      {editedRow?.user && <PersonSheet user={editedRow.user} onClose={closeSheet} />}
      {((isAdding && !isInviting) || editedRow?.user === null) && (
        <ResourceSheet
          original={editedRow?.resource}
          onSaved={showSavedResource}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
