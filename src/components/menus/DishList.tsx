import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AllergenTags } from '@/components/dishes/AllergenTags';
import { SheetButton } from '@/components/forms/SheetButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TitleAndHint } from '@/components/ui/TitleAndHint';
import { joinFacts } from '@/domain/labels';
import type { EditableDay } from '@/domain/menuEditing';
import { useLocale } from '@/i18n/useLocale';
import { MAX_DISHES_PER_DAY } from '@contract/limits';

import { ClosureSheet } from './ClosureSheet';

export function DishList({ day }: { day: EditableDay }): ReactNode {
  const { t, formatMoney } = useLocale();
  return (
    <>
      <SectionTitle title={t('menus.dishes')} />
      {day.options.map((dish) => (
        <Card key={dish.id} onPress={() => router.push(`/dish/${day.date}?id=${dish.id}`)}>
          <Row>
            <Column gap={2} fills>
              <TitleAndHint
                title={dish.name}
                hint={joinFacts(
                  formatMoney(dish.priceCents),
                  t('menus.bookedOf', { booked: dish.bookedCount, capacity: dish.capacity }),
                )}
              />
            </Column>
            <Icon name="create-outline" color="brand" />
          </Row>
          <AllergenTags allergens={dish.allergens} />
          <ProgressBar value={dish.bookedCount} total={dish.capacity} />
        </Card>
      ))}
      {day.options.length < MAX_DISHES_PER_DAY && (
        <Card variant="dashed" onPress={() => router.push(`/dish/${day.date}`)} style={styles.addCard}>
          <Icon name="add" color="brand" />
          <AppText variant="strong" color="brand">
            {t('menus.addDish')}
          </AppText>
        </Card>
      )}
      <Row wraps style={styles.actions}>
        <Button
          variant="quiet"
          isCompact
          icon="list-outline"
          label={t('kitchen.title')}
          onPress={() => router.push(`/kitchen/${day.date}`)}
        />
        <SheetButton
          isCompact
          icon="arrow-undo-outline"
          label={t('closure.title')}
          renderSheet={(onClose) => <ClosureSheet day={day} onClose={onClose} />}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  addCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  actions: { marginTop: 8 },
});
