import { Panel } from '../panel/Panel'
import { renderPage } from '../renderPage'

renderPage(
  <div className="workbench">
    <Panel />
  </div>
)
