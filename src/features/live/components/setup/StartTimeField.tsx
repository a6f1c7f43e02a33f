import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Chip, ListRow, SectionLabel, Sheet, useSheet } from '#shared/components';
import { formatDateTime, formatDay, formatTime } from '#shared/format';
import { listScheduleDays, listTimeSlots } from '../../services/scheduleSlots';

interface StartTimeProps {
  /** Null means now. */
  scheduledAt: Date | null;
  onChange: (scheduledAt: Date | null) => void;
}

function SlotPicker({ scheduledAt, onChange }: StartTimeProps): ReactElement {
  const { t } = useTranslation('live');
  const now = new Date();
  const days = listScheduleDays(now);
  const [selectedDay, setSelectedDay] = useState(scheduledAt ?? days[0] ?? now);

  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-gutter">
        <View role="radiogroup" aria-label={t('setup.day')} className="flex-row gap-2 px-gutter">
          {days.map(day => (
            <Chip
              key={day.getTime()}
              role="radio"
              label={formatDay(day)}
              isSelected={isSameDay(day, selectedDay)}
              onPress={() => setSelectedDay(day)}
            />
          ))}
        </View>
      </ScrollView>
      <SectionLabel label={t('setup.time')} />
      <View role="radiogroup" aria-label={t('setup.time')} className="flex-row flex-wrap gap-x-2">
        {listTimeSlots(selectedDay, now).map(slot => (
          <Chip
            key={slot.getTime()}
            role="radio"
            label={formatTime(slot)}
            isSelected={slot.getTime() === scheduledAt?.getTime()}
            onPress={() => onChange(slot)}
          />
        ))}
      </View>
    </>
  );
}

export function StartTimeField({ scheduledAt, onChange }: StartTimeProps): ReactElement {
  const { t } = useTranslation('live');
  const sheet = useSheet();

  function selectTime(time: Date | null): void {
    onChange(time);
    sheet.close();
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        label={t('setup.start')}
        description={scheduledAt ? formatDateTime(scheduledAt) : undefined}
        value={scheduledAt ? undefined : t('setup.now')}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.props}
        title={t('setup.chooseTime')}
        footer={
          <Button
            label={t('scheduled.startNow')}
            variant="glass"
            onPress={() => selectTime(null)}
          />
        }
      >
        <SlotPicker scheduledAt={scheduledAt} onChange={selectTime} />
      </Sheet>
    </>
  );
}
