import {
  FAKE_OUTCOMES,
  type FakeOutcome,
  STORE_EVENTS,
} from '../../services/fakeBillingState'
import { useBillingStore } from '../billingStore'
import { Section } from './Section'

export function StoreSection() {
  const { outcome, transactions } = useBillingStore()
  return (
    <Section title="Store">
      <label className="panel-row">
        Purchase outcome
        <select
          value={outcome}
          onChange={(event) =>
            useBillingStore.setState({
              outcome: event.target.value as FakeOutcome,
            })
          }
        >
          {FAKE_OUTCOMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <div className="panel-actions">
        {STORE_EVENTS.map(({ label, simulate }) => (
          <button
            key={label}
            disabled={transactions.length === 0}
            onClick={() => simulate(useBillingStore)}
          >
            {label}
          </button>
        ))}
      </div>
    </Section>
  )
}
