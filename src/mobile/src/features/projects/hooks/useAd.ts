import type { UseQueryResult } from '@tanstack/react-query'
import { useGetAd } from '@/api/generated/endpoints'
import type { Ad } from '@/api/generated/model'
import { getPollInterval } from '../api/polling'
import { isAdRunning, isCaptionJobRunning } from '../utils/adStatus'

function hasRunningJob(ad: Ad): boolean {
  return (
    isAdRunning(ad) ||
    isCaptionJobRunning(ad) ||
    ad.voice_lines.some((line) => line.state === 'pending')
  )
}

/** Polls while a job of the ad is running and the app is in the foreground. */
export function useAd(adId: string): UseQueryResult<Ad> {
  return useGetAd<Ad, Error>(adId, {
    query: {
      staleTime: 0,
      refetchInterval: ({ state }) => getPollInterval(state, hasRunningJob),
    },
  })
}
