import {createRoot} from 'react-dom/client';
import {PreviewPage} from './frame/PreviewPage';
import {launchApp} from './launchApp';
import {LaunchStatus} from './LaunchStatus';
import {removeSeedParameter} from './seedParameter';

const root = createRoot(document.getElementById('root')!);
const isInsideFrame = window.frameElement !== null;
const wideWindowQuery = matchMedia(
  '(min-width: 720px) and (min-height: 480px)',
);

// The layout is selected once per page load.
wideWindowQuery.addEventListener('change', () => location.reload());
document.documentElement.classList.toggle('inside-frame', isInsideFrame);

if (wideWindowQuery.matches && !isInsideFrame) {
  // The frame loads this page again at phone size, and seeds there.
  root.render(<PreviewPage initialAppUrl={location.href} />);
  removeSeedParameter();
} else {
  launchApp(root).catch((error: unknown) => {
    console.error(error);
    root.render(
      <LaunchStatus
        title="The preview could not start"
        detail={String(error)}
      />,
    );
  });
}
