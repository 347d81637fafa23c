import dayjs from 'dayjs';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { Button, Sheet } from '@/shared/ui';

const LOCALE = 'en-AU';

registerTranslation(LOCALE, enGB);

type StartDatePickerSheetProps = {
  isOpen: boolean;
  startDate: string | null;
  onChange: (startDate: string | null) => void;
  onClose: () => void;
};

export function StartDatePickerSheet({
  isOpen,
  startDate,
  onChange,
  onClose,
}: StartDatePickerSheetProps): ReactNode {
  const paperTheme = useTheme();
  // The calendar reads and returns dates in the device's time zone, as dayjs does.
  const selectedDate = useMemo(
    () => (startDate ? dayjs(startDate).toDate() : undefined),
    [startDate],
  );

  function saveStartDate(date: Date | undefined): void {
    onClose();
    onChange(date ? dayjs(date).format('YYYY-MM-DD') : null);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="When do you leave?"
      subtitle="For sunset times and seasonal closures"
      onClose={onClose}
    >
      <View className="-mx-2 -mt-4 h-[420px]">
        {/* The calendar dims its month label, which leaves secondary text short of contrast. */}
        <ThemeProvider
          theme={{
            ...paperTheme,
            colors: {
              ...paperTheme.colors,
              elevation: { ...paperTheme.colors.elevation, level3: paperTheme.colors.background },
              onSurfaceVariant: paperTheme.colors.onSurface,
            },
          }}
        >
          <Calendar
            mode="single"
            locale={LOCALE}
            startWeekOnMonday
            startYear={2000}
            endYear={2099}
            date={selectedDate}
            onChange={({ date }) => saveStartDate(date)}
          />
        </ThemeProvider>
      </View>
      {startDate && (
        <Button
          label="Remove dates"
          variant="outline"
          size="medium"
          onPress={() => saveStartDate(undefined)}
        />
      )}
    </Sheet>
  );
}
