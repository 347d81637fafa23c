import dayjs from 'dayjs';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { MIN_TOUCH_TARGET } from '@/shared/theme';
import { Button, Sheet } from '@/shared/ui';

const LOCALE = 'en-AU';

registerTranslation(LOCALE, enGB);

type StartDatePickerSheetProps = {
  isOpen: boolean;
  startDate: string | null;
  onChange: (startDate: string | null) => void;
  onClose: () => void;
};

function buildCalendarTheme(theme: MD3Theme): MD3Theme {
  const { colors, fonts } = theme;
  return {
    ...theme,
    colors: {
      ...colors,
      elevation: { ...colors.elevation, level3: colors.background },
      // The calendar dims its month label, which leaves secondary text short of contrast.
      onSurfaceVariant: colors.onSurface,
    },
    // The month button is as tall as its label.
    fonts: { ...fonts, titleSmall: { ...fonts.titleMedium, lineHeight: MIN_TOUCH_TARGET } },
  };
}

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
        <ThemeProvider theme={buildCalendarTheme(paperTheme)}>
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
