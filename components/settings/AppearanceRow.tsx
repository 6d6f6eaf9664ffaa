import { useState, type ReactElement } from 'react';

import { ChoiceRow, IconBadge, ListRow, Sheet, Stack } from '@/components/ui';
import { useSettings, type Appearance } from '@/hooks/use-settings';
import { text } from '@/locales';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceRow(): ReactElement {
  const { appearance, updateSettings } = useSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        title={text.settings.appearance}
        subtitle={text.settings.appearances[appearance]}
        leading={<IconBadge icon="contrast" />}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title={text.settings.appearance}
        onClose={() => setIsChoosing(false)}
      >
        <Stack gap="none" role="radiogroup" aria-label={text.settings.appearance}>
          {APPEARANCES.map((option) => (
            <ChoiceRow
              key={option}
              role="radio"
              title={text.settings.appearances[option]}
              isSelected={option === appearance}
              onPress={() => {
                updateSettings({ appearance: option });
                setIsChoosing(false);
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
