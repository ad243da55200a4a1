import type { Page } from '@playwright/test'
import { createDeviceState } from '../../../src/mobile/dev/services/deviceState'
import type { FakeOutcome } from '../../../src/mobile/dev/services/fakeBillingState'
import type { Session } from '../../../src/mobile/src/api/generated/model'
import type { PermissionName } from '../../../src/mobile/src/services/types'
import { getButton } from '../../support/navigation'
import { pauseLongTimers, resumeLongTimers } from './longTimers'

type Name = string | RegExp

/** What a run does with each state that a scene reaches. */
export type Inspector = {
  inspectState: (page: Page, stateName: string) => Promise<void>
}

/** Drives the app by roles and labels. */
export class SceneApp {
  private readonly page: Page
  private readonly session: Session
  private readonly inspector: Inspector
  private readonly device = createDeviceState('granted')

  constructor(page: Page, session: Session, inspector: Inspector) {
    this.page = page
    this.session = session
    this.inspector = inspector
  }

  /** Takes effect at the next launch. */
  denyPermissions(...names: PermissionName[]): void {
    for (const name of names) {
      this.device.permissions[name] = 'denied'
    }
  }

  /** Takes effect at the next launch. */
  async setStorageItems(items: Record<string, string>): Promise<void> {
    await this.page.addInitScript(
      (values) => Object.assign(localStorage, values),
      items
    )
  }

  /** Takes effect at the next launch. */
  async setPurchaseOutcome(outcome: FakeOutcome): Promise<void> {
    await this.setStorageItems({
      'preview:billing': JSON.stringify({ state: { outcome } }),
    })
  }

  async launchSignedOut(): Promise<void> {
    const state = { ...this.device, hasRemotePush: false }
    await this.setStorageItems({
      'preview:settings': JSON.stringify({ state }),
    })
    await this.page.goto('/')
  }

  /** Opens Home, then presses the buttons named `buttonNames` in order. */
  async launch(...buttonNames: Name[]): Promise<void> {
    await this.setStorageItems({
      'keychain:token': this.session.token,
      'app:accountId': this.session.user.id,
    })
    await this.launchSignedOut()
    await this.pressButtons(...buttonNames)
  }

  async pressButtons(...names: Name[]): Promise<void> {
    for (const name of names) {
      await getButton(this.page, name).last().click()
    }
  }

  async pressControl(
    role: 'checkbox' | 'radio' | 'switch',
    name: Name
  ): Promise<void> {
    await this.page.getByRole(role, { name }).first().click()
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.page
      .getByRole('textbox', { name: label, exact: true })
      .fill(text)
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline)
  }

  /** Waits for `expectedText` as a text or a label, then runs the inspector. */
  async captureState(stateName: string, expectedText: Name): Promise<void> {
    await this.page
      .getByText(expectedText)
      .or(this.page.getByLabel(expectedText))
      .filter({ visible: true })
      .first()
      .waitFor()
    await pauseLongTimers(this.page)
    await this.inspector.inspectState(this.page, stateName)
    await resumeLongTimers(this.page)
  }
}
