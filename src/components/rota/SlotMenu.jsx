import {
  mdiCalendarRemoveOutline,
  mdiClockEditOutline,
  mdiClockOutline,
  mdiMinus,
  mdiPlus,
} from '@mdi/js';
import { groupBy } from '@muster/domain/groupBy';
import { LIMITS } from '@muster/domain/limits';
import { usualSlotOf } from '@muster/domain/rota/rows';
import { keyOfSlot, shiftTypesOf, slotOf, withoutSlot, withSlot } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCompany } from '../../hooks/directory/usePeople';
import { space } from '../../theme';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import { briefHours, lookOf } from './shiftLook';
import SlotForm from './SlotForm';

/** A person's day becomes this shift, and open shifts gain it. */
export const assigning = (slot) => (slots, member) =>
  member.isOpenRow ? withSlot(slots, slot).slice(0, LIMITS.openShiftsPerDay) : [slot];

const adding = (slot) => (slots) =>
  withSlot(withoutSlot(slots, slot), slot).slice(0, LIMITS.shiftsPerDay);

/**
 * What a day with these `slots` can become. `onChange` gets a function of a day's slots and its member.
 * `more` is a last row for a person.
 */
export default function SlotMenu({ title, member, slots, workplace, more, onChange, onClose }) {
  const [asked, setAsked] = useState(null);
  const usual = usualSlotOf(workplace);

  function choose(change) {
    onChange(change);
    onClose();
  }

  const named = shiftTypesOf(useCompany()).map((type) => ({
    ...lookOf(type),
    title: type.name,
    subtitle: briefHours(type),
    onPress: () => choose(assigning(slotOf(type))),
  }));
  const removals = [...groupBy(slots, keyOfSlot).values()].map(([slot]) => ({
    icon: mdiMinus,
    title: t('Remove one'),
    subtitle: `${slot.name} ${briefHours(slot)}`,
    onPress: () => choose((all) => withoutSlot(all, slot)),
  }));
  const ofPerson = [
    { icon: mdiCalendarRemoveOutline, title: t('Day off'), onPress: () => choose(() => []) },
    {
      icon: mdiClockOutline,
      title: t('Usual hours'),
      subtitle: briefHours(usual),
      onPress: () => choose(assigning(usual)),
    },
    slots.length > 0 &&
      slots.length < LIMITS.shiftsPerDay && {
        icon: mdiPlus,
        title: t('Add another shift'),
        onPress: () => setAsked({ slot: usual, changeOf: adding }),
      },
  ];
  const rows = [
    ...named,
    ...(member.isOpenRow ? removals : ofPerson),
    {
      icon: mdiClockEditOutline,
      title: t('Other hours or place'),
      onPress: () => setAsked({ slot: slots[0] ?? usual, changeOf: assigning }),
    },
    !member.isOpenRow && more,
  ];

  return (
    <Sheet menu={!asked} title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={asked && styles.form}>
        {asked ? (
          <SlotForm
            slot={asked.slot}
            workplace={workplace}
            onSave={(slot) => choose(asked.changeOf(slot))}
          />
        ) : (
          rows
            .filter(Boolean)
            .map((row, index) => <ListRow key={index} tone="slate" trailing={null} {...row} />)
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.lg },
});
