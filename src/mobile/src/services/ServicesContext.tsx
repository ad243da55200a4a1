import { createContext, type PropsWithChildren, useContext } from 'react'
import type { Services } from './types'

const ServicesContext = createContext<Services | null>(null)

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>
}

export function useServices(): Services {
  const services = useContext(ServicesContext)
  if (!services) {
    throw new Error('useServices must be called inside ServicesProvider')
  }
  return services
}
