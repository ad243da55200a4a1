import { accountRoutes, publicRoutes } from './routes/account'
import { adRoutes } from './routes/ads'
import { clipRoutes } from './routes/clips'
import { productRoutes } from './routes/products'
import { projectRoutes } from './routes/projects'
import { storeRoutes } from './routes/store'
import { timelineRoutes } from './routes/timeline'
import { uploadRoutes } from './routes/uploads'
import { voiceRoutes } from './routes/voices'
import type { Routes } from './types'

const routes: Routes = {
  ...publicRoutes,
  ...accountRoutes,
  ...adRoutes,
  ...clipRoutes,
  ...productRoutes,
  ...projectRoutes,
  ...storeRoutes,
  ...timelineRoutes,
  ...uploadRoutes,
  ...voiceRoutes,
}

type RouteMatch = {
  handler: Routes[string]
  params: Record<string, string>
  isPublic: boolean
}

/** Finds the handler for a `requestLine` such as `GET /ads/42`. */
export function findRoute(requestLine: string): RouteMatch {
  for (const [template, handler] of Object.entries(routes)) {
    const pattern = template.replace(/:(\w+)/g, '(?<$1>[^/]+)')
    const match = new RegExp(`^${pattern}$`).exec(requestLine)
    if (match) {
      return {
        handler,
        params: match.groups ?? {},
        isPublic: template in publicRoutes,
      }
    }
  }
  throw new Error(`The in-memory API has no route for ${requestLine}`)
}
