// The browser entry. A wide window shows the phone, in a frame that loads this
// page again, beside the control panel. At phone size it shows the app alone.

import { createRoot } from 'react-dom/client';
import './page.css';

const isWideWindow =
  window === window.top &&
  matchMedia('(min-width: 800px) and (min-height: 500px)').matches;
const root = createRoot(document.getElementById('root')!);

if (isWideWindow) {
  const { PreviewPage } = await import('./panel/PreviewPage');
  root.render(<PreviewPage />);
} else {
  const { startBrowserApp } = await import('./browser/startBrowserApp');
  root.render(startBrowserApp());
}
