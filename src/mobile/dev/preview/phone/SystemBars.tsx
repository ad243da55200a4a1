export function SystemBars() {
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span>9:41</span>
        <svg width="52" height="12" viewBox="0 0 52 12" fill="currentColor">
          <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
          <rect x="26" width="23" height="12" rx="3.5" />
          <rect x="50" y="4" width="2" height="4" rx="1" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  )
}
