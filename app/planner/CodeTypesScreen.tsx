import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { DefinitionListScreen } from '@/components/planner/definitions/DefinitionListScreen';
import { IconBadge, ListRow } from '@/components/ui';
import { useCodeTypes } from '@/hooks/use-definitions';
import { text } from '@/locales';

const MAX_PREVIEW_VALUE_COUNT = 3;
const codesText = text.planner.codes;

export function CodeTypesScreen({ navigation }: ScreenProps<'CodeTypes'>): ReactElement {
  return (
    <DefinitionListScreen
      query={useCodeTypes()}
      labels={codesText}
      emptyBadge={{ icon: 'pricetags-outline', tone: 'warning' }}
      onAdd={() => navigation.navigate('CodeTypeEditor', {})}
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
  );
}
