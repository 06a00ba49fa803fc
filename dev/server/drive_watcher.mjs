const POLL_INTERVAL = 250;

/**
 * Calls `listener(paths)` with the files that changed, appeared or vanished,
 * and returns a function that stops. It polls, because recursive `fs.watch` on
 * Linux loses a file after an atomic replacement.
 */
export function watchDrive(drive, listener) {
  let revisions = new Map();

  function poll() {
    const previous = revisions;
    try {
      revisions = new Map(
        drive.listEntries().map(entry => [entry.path, entry.revision]),
      );
    } catch {
      // A directory was removed during the listing. The next poll sees it.
    }
    return [...new Set([...previous.keys(), ...revisions.keys()])].filter(
      path => previous.get(path) !== revisions.get(path),
    );
  }

  poll();
  const timer = setInterval(() => {
    const paths = poll();
    if (paths.length > 0) {
      listener(paths);
    }
  }, POLL_INTERVAL);
  return () => clearInterval(timer);
}
