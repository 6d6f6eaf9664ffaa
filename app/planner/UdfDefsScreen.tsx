import { useState, type ReactElement } from 'react';

import { AddButton } from '@/components/planner/AddButton';
import { UdfDefSheet } from '@/components/planner/definitions/UdfDefSheet';
import { formatEnumValue } from '@/components/planner/options';
import { SearchableList } from '@/components/planner/SearchableList';
import {
  DetailTitle,
  EmptyState,
  IconBadge,
  ListRow,
  NavigationBar,
  Screen,
  type IconName,
} from '@/components/ui';
import type { UdfDef, UdfType } from '@/domain/records';
import { useUdfDefs } from '@/hooks/use-definitions';
import { text } from '@/locales';

const TYPE_ICONS: Record<UdfType, IconName> = {
  text: 'text',
  number: 'calculator',
  date: 'calendar',
  bool: 'toggle',
};
const udfsText = text.planner.udfs;

export function UdfDefsScreen(): ReactElement {
  const query = useUdfDefs();
  const [sheet, setSheet] = useState<{ original?: UdfDef } | null>(null);
  const addAction = { label: udfsText.add, onPress: () => setSheet({}) };
  return (
    <Screen isScrollable={false} header={<NavigationBar actions={<AddButton {...addAction} />} />}>
      <SearchableList
        query={query}
        header={<DetailTitle title={udfsText.title} subtitle={udfsText.subtitle} />}
        emptyState={
          <EmptyState
            icon="options-outline"
            tone="success"
            title={udfsText.emptyTitle}
            message={udfsText.emptyMessage}
            action={{ ...addAction, icon: 'add' }}
          />
        }
        getKey={(udfDef) => udfDef.id}
        getSearchText={(udfDef) => udfDef.name}
        renderRow={(udfDef) => (
          <ListRow
            title={udfDef.name}
            subtitle={formatEnumValue(udfDef.type)}
            leading={<IconBadge icon={TYPE_ICONS[udfDef.type]} tone="success" />}
            onPress={() => setSheet({ original: udfDef })}
          />
        )}
      />
      {sheet && (
        <UdfDefSheet
          original={sheet.original}
          usedNames={query.data?.map(({ name }) => name) ?? []}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
