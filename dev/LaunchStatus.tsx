interface LaunchStatusProps {
  title: string;
  detail?: string;
  isBusy?: boolean;
}

/** Fills the screen until App is mounted. */
export function LaunchStatus({title, detail, isBusy}: LaunchStatusProps) {
  return (
    <div className="launch-status" role="status">
      <strong>{title}</strong>
      {isBusy && <progress aria-label="Loading" />}
      {detail && <p>{detail}</p>}
    </div>
  );
}
