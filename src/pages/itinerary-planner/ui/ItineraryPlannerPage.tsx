import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { FREE_DAY_LIMIT, hasCapability, useCapabilityGuard } from '@/entities/entitlement';
import { createItineraryFromPlan } from '@/entities/itinerary';
import { useStartItinerary } from '@/features/start-itinerary';
import { useCreatePlan, useGetPlace, type State } from '@/shared/api';
import { getUsableRangeKm } from '@/shared/lib';
import { usePreferences } from '@/shared/preferences';
import { PendingScreen } from '@/shared/ui';

import { buildPlanRequest, createPlanForm, type PlanForm } from '../model/plan-form';
import { ItineraryPlannerScreen } from './ItineraryPlannerScreen';

const SUBSCRIBER_DEFAULT_DAY_COUNT = 4;

type ItineraryPlannerPageProps = StaticScreenProps<
  { states?: State[]; placeId?: string } | undefined
>;

export function ItineraryPlannerPage({ route }: ItineraryPlannerPageProps): ReactNode {
  const { states = [], placeId } = route.params ?? {};
  const navigation = useNavigation();
  const vehicle = usePreferences((preferences) => preferences.vehicle);
  const guardUnlimitedDays = useCapabilityGuard('unlimitedDays');
  const startItinerary = useStartItinerary();
  const viaPlace = useGetPlace(placeId ?? '');
  const planning = useCreatePlan();
  const [form, setForm] = useState(() =>
    createPlanForm(
      states,
      hasCapability('unlimitedDays') ? SUBSCRIBER_DEFAULT_DAY_COUNT : FREE_DAY_LIMIT,
    ),
  );

  function changeForm(fields: Partial<PlanForm>): void {
    const applyChange = (): void => setForm((current) => ({ ...current, ...fields }));
    // Also detaches a pending request, whose plan would no longer match the form.
    planning.reset();
    if ((fields.dayCount ?? 0) > FREE_DAY_LIMIT) guardUnlimitedDays(applyChange);
    else applyChange();
  }

  function submitForm(): void {
    const planRequest = {
      ...buildPlanRequest(form),
      viaPlaceIds: placeId ? [placeId] : [],
      fuelRangeKm: getUsableRangeKm(vehicle),
    };
    planning.mutate(
      { data: planRequest },
      {
        onSuccess: (plan) =>
          startItinerary(
            createItineraryFromPlan(plan, {
              planRequest,
              startDate: form.startDate,
              notes: plan.notes.join('\n'),
            }),
            { replacesScreen: true },
          ),
      },
    );
  }

  if (placeId && !viaPlace.data) {
    return (
      <PendingScreen
        title="Plan a trip"
        error={viaPlace.error}
        offlineMessage="Laying out a trip needs a signal."
        onRetry={viaPlace.refetch}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <ItineraryPlannerScreen
      form={form}
      viaPlace={viaPlace.data}
      isPlanning={planning.isPending}
      errorMessage={planning.error?.message}
      onChange={changeForm}
      onSubmit={submitForm}
      onBack={navigation.goBack}
    />
  );
}
