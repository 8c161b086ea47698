import {getServiceSchedule, type ServiceSchedule} from '@permea/domain';
import {useMemo} from 'react';
import type {LocalAsset} from '../store/localAssets';
import {useAssets} from './useAssets';
import {useToday} from './useClock';
import {useTimeZone} from './useProvider';
import {useOpenRequests} from './useRequests';

export function useServiceSchedule(asset: LocalAsset): ServiceSchedule | undefined {
  return getServiceSchedule(asset, useToday(), useTimeZone());
}

export type DueAsset = {asset: LocalAsset; schedule: ServiceSchedule};

/** Returns the assets that are overdue or due soon and have no open request, most overdue first. */
export function useDueAssets(): DueAsset[] {
  const assets = useAssets().data;
  const openRequests = useOpenRequests().data;
  const today = useToday();
  const timeZone = useTimeZone();

  return useMemo(() => {
    const bookedAssetIds = new Set(openRequests?.map(request => request.assetId));
    return (assets ?? [])
      .filter(asset => !bookedAssetIds.has(asset.id))
      .flatMap(asset => {
        const schedule = getServiceSchedule(asset, today, timeZone);
        return schedule && schedule.status !== 'not_due' ? [{asset, schedule}] : [];
      })
      .sort((first, second) => first.schedule.daysUntilDue - second.schedule.daysUntilDue);
  }, [assets, openRequests, today, timeZone]);
}
