import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile, Row } from '@/components/ui';
import { text } from '@/locales';

export function PlannerShortcuts(): ReactElement {
  const { navigate } = useNavigation();
  const { people, codes, udfs, home } = text.planner;
  return (
    <Row align="stretch" isWrapping>
      <IconTile icon="people" label={people.title} onPress={() => navigate('People')} />
      <IconTile
        icon="pricetags"
        tone="warning"
        label={codes.short}
        onPress={() => navigate('CodeTypes')}
      />
      <IconTile
        icon="options"
        tone="success"
        label={udfs.short}
        onPress={() => navigate('UdfDefs')}
      />
      <IconTile
        icon="swap-vertical"
        tone="info"
        label={home.export}
        onPress={() => navigate('Export')}
      />
    </Row>
  );
}
