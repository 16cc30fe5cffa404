import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { StatusLine } from '@/components/ui/Status';
import { useLocale } from '@/i18n/useLocale';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';
import type { Allergen } from '@contract/vocabulary';

/** Every allergen of a dish, never cut short. The diner's `matches` come first, filled. */
export function AllergenTags({
  allergens,
  matches = [],
}: {
  allergens: Allergen[] | null;
  matches?: Allergen[];
}): ReactNode {
  const { t, formatAllergens } = useLocale();
  const styles = useStyles();
  if (allergens === null) return <StatusLine icon="warning" color="amber" label={t('allergy.undeclared')} />;
  if (allergens.length === 0)
    return (
      <AppText variant="caption" color="muted">
        {t('allergy.noneDeclared')}
      </AppText>
    );

  return (
    <Row wraps gap={4}>
      <AppText variant="caption" color="muted">
        {t('allergy.allergens')}
      </AppText>
      {[...new Set([...matches, ...allergens])].map((allergen) => {
        const isMatch = matches.includes(allergen);
        return (
          <Row key={allergen} gap={3} style={[styles.tag, isMatch && styles.match]}>
            {isMatch && <Icon name="warning" size={13} color="onAmber" />}
            <AppText variant="label" color={isMatch ? 'onAmber' : 'amber'}>
              {formatAllergens([allergen])}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  tag: {
    paddingVertical: 1,
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.amber,
  },
  match: { borderColor: palette.amberFill, backgroundColor: palette.amberFill },
}));
