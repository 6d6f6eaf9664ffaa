import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { AddButton } from '@/components/planner/AddButton';
import { SearchableList } from '@/components/planner/SearchableList';
import {
  DetailTitle,
  EmptyState,
  IconBadge,
  ListRow,
  NavigationBar,
  Screen,
} from '@/components/ui';
import { useCodeTypes } from '@/hooks/use-definitions';
import { text } from '@/locales';

const MAX_PREVIEW_VALUE_COUNT = 3;
const codesText = text.planner.codes;

export function CodeTypesScreen({ navigation }: ScreenProps<'CodeTypes'>): ReactElement {
  const query = useCodeTypes();
  const addAction = {
    label: codesText.add,
    onPress: () => navigation.navigate('CodeTypeEditor', {}),
  };
  return (
    <Screen isScrollable={false} header={<NavigationBar actions={<AddButton {...addAction} />} />}>
      <SearchableList
        query={query}
        header={<DetailTitle title={codesText.title} subtitle={codesText.subtitle} />}
        emptyState={
          <EmptyState
            icon="pricetags-outline"
            tone="warning"
            title={codesText.emptyTitle}
            message={codesText.emptyMessage}
            action={{ ...addAction, icon: 'add' }}
          />
        }
        getKey={(codeType) => codeType.id}
        getSearchText={(codeType) => [codeType.name, ...codeType.values].join(' ')}
        renderRow={(codeType) => (
          <ListRow
            title={codeType.name}
            subtitle={codesText.valuePreview(
              codeType.values.slice(0, MAX_PREVIEW_VALUE_COUNT),
              codeType.values.length,
            )}
            leading={<IconBadge icon="pricetag" tone="warning" />}
            onPress={() => navigation.navigate('CodeTypeEditor', { codeType })}
          />
        )}
      />
    </Screen>
  );
}
