import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDayDate, StartDatePickerSheet } from '@/entities/itinerary';
import { CategoryChip, chooseStateCover, PlacePickerSheet, StateChips } from '@/entities/place';
import { apiSchemas, type Category, type PlaceRead } from '@/shared/api';
import { formatCount, formatDuration, toggleItem } from '@/shared/lib';
import {
  ActionBar,
  Button,
  FormScrollView,
  Header,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SegmentedControl,
  StepperRow,
  SwitchRow,
  Text,
  Thumbnail,
} from '@/shared/ui';

import type { PlanForm } from '../model/plan-form';
import { EndpointRow } from './EndpointRow';

const INTERESTS: Category[] = ['track', 'lookout', 'swimming', 'campsite', 'town'];

const ROAD_OPTIONS = [
  { value: 'any', label: 'Dirt is fine' },
  { value: 'preferSealed', label: 'Prefer bitumen' },
] as const;

const PICKER_TITLES = { start: 'Where do you start?', finish: 'Where do you finish?' };

export type ItineraryPlannerScreenProps = {
  form: PlanForm;
  /** A place that the trip must include. It replaces the choice of states. */
  viaPlace?: PlaceRead;
  isPlanning: boolean;
  errorMessage?: string;
  onChange: (fields: Partial<PlanForm>) => void;
  onSubmit: () => void;
  onBack: () => void;
};

function PlanningStatus({
  isPlanning,
  errorMessage,
}: Pick<ItineraryPlannerScreenProps, 'isPlanning' | 'errorMessage'>): ReactNode {
  if (errorMessage !== undefined) {
    return <Notice tone="error" message={errorMessage} />;
  }
  return (
    isPlanning && (
      <Text variant="label" color="textSecondary" className="text-center">
        Choosing stops, camps and fuel…
      </Text>
    )
  );
}

export function ItineraryPlannerScreen({
  form,
  viaPlace,
  isPlanning,
  errorMessage,
  onChange,
  onSubmit,
  onBack,
}: ItineraryPlannerScreenProps): ReactNode {
  const [openEndpoint, setOpenEndpoint] = useState<'start' | 'finish' | null>(null);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const { landscape, category } = viaPlace ?? chooseStateCover(form.states);

  return (
    <Screen>
      <Header title="Plan a trip" onBack={onBack} />
      <FormScrollView className="gap-4 px-4 pb-4 pt-1">
        <View className="flex-row items-center gap-3">
          <Thumbnail landscape={landscape} category={category} size={56} />
          <View className="flex-1">
            <Text role="heading" variant="section" numberOfLines={2}>
              {viaPlace ? `Around ${viaPlace.name}` : 'Where to?'}
            </Text>
            <Text variant="label" color="textSecondary">
              {viaPlace || form.states.length > 0
                ? 'You can change every stop afterwards.'
                : 'Pick some states, or leave it to us.'}
            </Text>
          </View>
        </View>
        {!viaPlace && (
          <StateChips states={form.states} onChange={(states) => onChange({ states })} />
        )}
        <ListGroup>
          <StepperRow
            icon="calendar-blank-outline"
            title="Length"
            label="days"
            value={form.dayCount}
            min={1}
            max={apiSchemas.createPlanBodyDayCountMax}
            formatValue={(dayCount) => formatCount(dayCount, 'day')}
            onChange={(dayCount) => onChange({ dayCount })}
          />
          <StepperRow
            icon="steering"
            title="Daily driving"
            subtitle="At most"
            label="daily driving"
            value={form.maxDailyDriveMin}
            min={120}
            max={apiSchemas.createPlanBodyMaxDailyDriveMinMax}
            step={60}
            formatValue={formatDuration}
            onChange={(maxDailyDriveMin) => onChange({ maxDailyDriveMin })}
          />
          <ListRow
            icon="calendar-arrow-right"
            title="Leaving"
            subtitle="To avoid closures"
            value={form.startDate ? formatDayDate(form.startDate) : 'Any time'}
            onPress={() => setIsDatePickerOpen(true)}
          />
        </ListGroup>
        <ListGroup>
          <EndpointRow
            title="Start"
            icon="map-marker-outline"
            place={form.start}
            onPress={() => setOpenEndpoint('start')}
            onClear={() => onChange({ start: null })}
          />
          {!form.isLoop && (
            <EndpointRow
              title="Finish"
              icon="flag-checkered"
              place={form.finish}
              onPress={() => setOpenEndpoint('finish')}
              onClear={() => onChange({ finish: null })}
            />
          )}
          <SwitchRow
            icon="sync"
            title="Loop back to the start"
            isOn={form.isLoop}
            onChange={(isLoop) => onChange({ isLoop })}
          />
        </ListGroup>
        <View className="gap-2">
          <Text role="heading" variant="card">
            What do you want more of?
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {INTERESTS.map((interest) => (
              <CategoryChip
                key={interest}
                category={interest}
                isSelected={form.categories.includes(interest)}
                onPress={() => onChange({ categories: toggleItem(form.categories, interest) })}
              />
            ))}
          </View>
        </View>
        <View className="gap-2">
          <Text role="heading" variant="card">
            Roads
          </Text>
          <SegmentedControl
            label="Roads"
            options={ROAD_OPTIONS}
            value={form.roadPreference}
            onChange={(roadPreference) => onChange({ roadPreference })}
          />
        </View>
      </FormScrollView>
      <ActionBar caption={<PlanningStatus isPlanning={isPlanning} errorMessage={errorMessage} />}>
        <Button
          label="Lay out my trip"
          icon="map-marker-path"
          className="flex-1"
          isLoading={isPlanning}
          onPress={onSubmit}
        />
      </ActionBar>
      <StartDatePickerSheet
        isOpen={isDatePickerOpen}
        startDate={form.startDate}
        onChange={(startDate) => onChange({ startDate })}
        onClose={() => setIsDatePickerOpen(false)}
      />
      <PlacePickerSheet
        isOpen={openEndpoint !== null}
        title={PICKER_TITLES[openEndpoint ?? 'start']}
        suggestionParams={{ category: ['town'], state: viaPlace ? [viaPlace.state] : form.states }}
        onSelect={(place) => {
          if (openEndpoint) onChange({ [openEndpoint]: place });
          setOpenEndpoint(null);
        }}
        onClose={() => setOpenEndpoint(null)}
      />
    </Screen>
  );
}
