import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MealLane } from '@/components/counter/MealLane';
import { Till } from '@/components/counter/Till';
import { Screen, ScreenTitle } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMealLane } from '@/hooks/useMealLane';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useLocale } from '@/i18n/useLocale';

const MODES = ['meals', 'till'] as const;

export default function CounterScreen(): ReactNode {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<(typeof MODES)[number]>('meals');
  const [usesCamera, setUsesCamera] = useState(true);
  // Held here, so that an unacknowledged allergy match survives a switch to the till.
  const lane = useMealLane();
  useScreenAwake(isFocused);
  return (
    <Screen isTab isWide>
      <ScreenTitle title={t('tabs.counter')}>
        <IconButton
          icon={usesCamera ? 'videocam-outline' : 'videocam-off-outline'}
          label={t(usesCamera ? 'scanner.turnOff' : 'scanner.turnOn')}
          onPress={() => setUsesCamera(!usesCamera)}
        />
      </ScreenTitle>
      <SegmentedControl values={MODES} selected={mode} getLabel={(value) => t(`counter.${value}`)} onSelect={setMode} />
      {mode === 'meals' ? (
        <MealLane lane={lane} isActive={isFocused} usesCamera={usesCamera} />
      ) : (
        <Till isActive={isFocused} usesCamera={usesCamera} />
      )}
    </Screen>
  );
}
