import type { Category, Facilities } from '@/shared/api';

type FacilityName = keyof Facilities;

const LABELS: Record<FacilityName, { yes: string; no: string; subject: string }> = {
  requiresFourWheelDrive: {
    yes: '4WD only',
    no: '4WD not needed',
    subject: 'whether 4WD is needed',
  },
  hasFuel: { yes: 'Fuel', no: 'No fuel', subject: 'fuel' },
  hasDiesel: { yes: 'Diesel', no: 'No diesel', subject: 'diesel' },
  hasToilets: { yes: 'Toilets', no: 'No toilets', subject: 'toilets' },
  hasDrinkingWater: { yes: 'Drinking water', no: 'No drinking water', subject: 'water' },
  hasShowers: { yes: 'Showers', no: 'No showers', subject: 'showers' },
  isFree: { yes: 'Free', no: 'Fees apply', subject: 'fees' },
  allowsDogs: { yes: 'Dogs allowed', no: 'No dogs', subject: 'dogs' },
};

/** The facilities whose absence from the record is worth stating, by category. */
const EXPECTED_FACILITIES: Record<Category, FacilityName[]> = {
  campsite: ['hasToilets', 'hasDrinkingWater', 'hasShowers', 'isFree', 'allowsDogs'],
  track: ['requiresFourWheelDrive'],
  lookout: ['hasToilets'],
  swimming: ['hasToilets', 'allowsDogs'],
  fuel: ['hasDiesel', 'hasToilets'],
  town: ['hasFuel', 'hasDiesel', 'hasToilets', 'hasDrinkingWater'],
  other: ['hasToilets'],
};

/** Returns the labels of the recorded facilities, and the names of the expected ones that are not. */
export function describeFacilities(
  facilities: Facilities,
  category: Category,
): { recorded: string[]; unrecorded: string[] } {
  const isRecorded = (name: FacilityName): boolean => typeof facilities[name] === 'boolean';
  return {
    recorded: (Object.keys(LABELS) as FacilityName[])
      .filter(isRecorded)
      .map((name) => (facilities[name] ? LABELS[name].yes : LABELS[name].no)),
    unrecorded: EXPECTED_FACILITIES[category]
      .filter((name) => !isRecorded(name))
      .map((name) => LABELS[name].subject),
  };
}
