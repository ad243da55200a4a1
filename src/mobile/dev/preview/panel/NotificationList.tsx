import iconUrl from '../../../assets/icon.svg'
import { tapNotification, usePhoneActivity } from '../previewStore'

export function NotificationList() {
  const notifications = usePhoneActivity((activity) => activity.notifications)
  return (
    <ul className="panel-list" aria-label="Received notifications">
      {notifications.map((notification) => (
        <li key={notification.id}>
          <button
            className="notification"
            onClick={() => tapNotification(notification)}
          >
            <img src={iconUrl} alt="" />
            <span>
              <strong>{notification.title}</strong>
              {notification.body}
            </span>
          </button>
        </li>
      ))}
    </ul>
  )
}
