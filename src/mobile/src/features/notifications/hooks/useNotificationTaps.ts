import { useEffect } from 'react'
import { useServices } from '@/services/ServicesContext'
import { openNotificationTarget } from '../utils/openNotificationTarget'

export function useNotificationTaps(): void {
  const { push } = useServices()
  useEffect(() => {
    void push
      .getInitialOpen()
      .then((target) => target && openNotificationTarget(target))
    return push.onOpen((target) => void openNotificationTarget(target))
  }, [push])
}
