import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { CodeTypeForm } from '@/components/planner/definitions/CodeTypeForm';
import { MissingRecordScreen } from '@/components/planner/MissingRecordScreen';
import { useCodeTypes } from '@/hooks/use-definitions';

export function CodeTypeEditorScreen({ route }: ScreenProps<'CodeTypeEditor'>): ReactElement {
  const { codeType } = route.params;
  const query = useCodeTypes();
  if (!query.data) {
    return <MissingRecordScreen query={query} />;
  }
  return <CodeTypeForm original={codeType} usedNames={query.data.map(({ name }) => name)} />;
}
