import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { AddButton } from '@/components/planner/AddButton';
import { SearchableList, type SearchableListProps } from '@/components/planner/SearchableList';
import { DetailTitle, EmptyState, NavigationBar, Screen } from '@/components/ui';

type ListProps<Definition> = Pick<
  SearchableListProps<Definition>,
  'query' | 'getSearchText' | 'renderRow'
>;

interface DefinitionListScreenProps<Definition> extends ListProps<Definition> {
  labels: Record<'title' | 'subtitle' | 'add' | 'emptyTitle' | 'emptyMessage', string>;
  emptyBadge: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'tone'>;
  onAdd: () => void;
  children?: ReactNode;
}

/** The screen that lists code types or user-defined fields. */
export function DefinitionListScreen<Definition extends { id: string }>({
  labels,
  emptyBadge,
  onAdd,
  children,
  ...listProps
}: DefinitionListScreenProps<Definition>): ReactElement {
  const addAction = { label: labels.add, onPress: onAdd };
  return (
    <Screen isScrollable={false} header={<NavigationBar actions={<AddButton {...addAction} />} />}>
      <SearchableList
        {...listProps}
        header={<DetailTitle title={labels.title} subtitle={labels.subtitle} />}
        emptyState={
          <EmptyState
            {...emptyBadge}
            title={labels.emptyTitle}
            message={labels.emptyMessage}
            action={{ ...addAction, icon: 'add' }}
          />
        }
        getKey={(definition) => definition.id}
      />
      {children}
    </Screen>
  );
}
