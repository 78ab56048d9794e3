import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { capitalizeText, formatDate } from '../../format/dates';
import { joinPhrase } from '../../format/text';
import { t } from '../../i18n';
import { playHaptic } from '../../services/haptics';
import { createStylesHook, radii, spacing, type ColorName } from '../../theme';

const DAY_WIDTH = 48;
const DAY_GAP = 6;
const MAX_FONT_SCALE = 1.4;
// iOS has no trait for the 'tab' role, so VoiceOver would read a day as plain text.
const DAY_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const DAY_COLORS = {
  selected: { weekday: 'onAccent', day: 'onAccent' },
  enabled: { weekday: 'onHeaderSecondary', day: 'onHeader' },
  disabled: { weekday: 'onHeaderMuted', day: 'onHeaderMuted' },
} satisfies Record<string, Record<'weekday' | 'day', ColorName>>;

interface DayProps {
  date: string;
  state: keyof typeof DAY_COLORS;
  isBooked: boolean;
  onPress: () => void;
}

function DayButton({ date, state, isBooked, onPress }: DayProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={DAY_ROLE}
      aria-label={joinPhrase(
        formatDate(date, 'longWithWeekday'),
        isBooked && t('schedule.hasBooking'),
        state === 'disabled' && t('schedule.noSessions'),
      )}
      aria-selected={state === 'selected'}
      disabled={state === 'disabled'}
      onPress={onPress}
      style={[styles.day, styles[state]]}
    >
      <Text variant="notice" color={DAY_COLORS[state].weekday} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {capitalizeText(formatDate(date, 'weekday'))}
      </Text>
      <Text variant="figure" color={DAY_COLORS[state].day} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'day')}
      </Text>
      <View style={[styles.dot, isBooked && (state === 'selected' ? styles.selectedDot : styles.bookedDot)]} />
    </Touchable>
  );
}

interface DateStripProps {
  dates: string[];
  selectedDate: string;
  bookedDates: ReadonlySet<string>;
  isDateEnabled: (date: string) => boolean;
  onSelectDate: (date: string) => void;
}

export function DateStrip({
  dates,
  selectedDate,
  bookedDates,
  isDateEnabled,
  onSelectDate,
}: DateStripProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const selectedIndex = dates.indexOf(selectedDate);

  useEffect(() => {
    const dayCenter = spacing.lg + selectedIndex * (DAY_WIDTH + DAY_GAP) + DAY_WIDTH / 2;
    scrollRef.current?.scrollTo({ x: Math.max(0, dayCenter - width / 2), animated: !isMotionReduced });
  }, [selectedIndex, width, isMotionReduced]);

  function getDayState(date: string): DayProps['state'] {
    if (date === selectedDate) {
      return 'selected';
    }
    return isDateEnabled(date) ? 'enabled' : 'disabled';
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      role="tablist"
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          state={getDayState(date)}
          isBooked={bookedDates.has(date)}
          onPress={() => {
            playHaptic('selection');
            onSelectDate(date);
          }}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { marginHorizontal: -spacing.lg },
  days: { gap: DAY_GAP, paddingHorizontal: spacing.lg },
  day: { width: DAY_WIDTH, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.button },
  selected: { backgroundColor: colors.accent },
  enabled: { backgroundColor: colors.headerTintFaint },
  disabled: {},
  dot: { width: 5, height: 5, marginTop: 3, borderRadius: radii.round },
  bookedDot: { backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onAccent },
}));
