import { useState, type ReactElement } from 'react';

import { DefinitionListScreen } from '@/components/planner/definitions/DefinitionListScreen';
import { UdfDefSheet } from '@/components/planner/definitions/UdfDefSheet';
import { formatEnumValue } from '@/components/planner/options';
import { IconBadge, ListRow, type IconName } from '@/components/ui';
import type { UdfDef, UdfType } from '@/domain/records';
import { useUdfDefs } from '@/hooks/use-definitions';
import { text } from '@/locales';

const TYPE_ICONS: Record<UdfType, IconName> = {
  text: 'text',
  number: 'calculator',
  date: 'calendar',
  bool: 'toggle',
};

export function UdfDefsScreen(): ReactElement {
  const query = useUdfDefs();
  const [sheet, setSheet] = useState<{ original?: UdfDef } | null>(null);
  return (
    <DefinitionListScreen
      query={query}
      labels={text.planner.udfs}
      emptyBadge={{ icon: 'options-outline', tone: 'success' }}
      onAdd={() => setSheet({})}
      getSearchText={(udfDef) => udfDef.name}
      renderRow={(udfDef) => (
        <ListRow
          title={udfDef.name}
          subtitle={formatEnumValue(udfDef.type)}
          leading={<IconBadge icon={TYPE_ICONS[udfDef.type]} tone="success" />}
          onPress={() => setSheet({ original: udfDef })}
        />
      )}
    >
      {sheet && (
        <UdfDefSheet
          original={sheet.original}
          usedNames={query.data?.map(({ name }) => name) ?? []}
          onClose={() => setSheet(null)}
        />
      )}
    </DefinitionListScreen>
  );
}
