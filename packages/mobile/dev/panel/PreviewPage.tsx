// The phone in a frame, beside the control panel.

import { useEffect, useState } from 'react';
import {
  PREVIEW_READY_MESSAGE,
  type PreviewHandle,
} from '../browser/previewHandle';
import { CarControls } from './CarControls';
import { DeviceControls } from './DeviceControls';
import { DeviceLog } from './DeviceLog';
import { Mailbox } from './Mailbox';
import { SecondDriverControls } from './SecondDriverControls';
import './panel.css';

export function PreviewPage() {
  const [preview, setPreview] = useState<PreviewHandle | null>(null);
  useEffect(() => {
    const handleMessage = ({ data, source }: MessageEvent) => {
      if (data === PREVIEW_READY_MESSAGE)
        setPreview((source as Window).clearway);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <div className="preview-page">
      <iframe className="phone" title="Clearway app" src="/" />
      <aside className="panel">
        <header>
          <h1>Clearway preview</h1>
          <p>Search for “airport” and tap Go. The car drives by itself.</p>
        </header>
        {preview && (
          <>
            <CarControls {...preview} />
            <DeviceControls {...preview} />
            <SecondDriverControls {...preview} />
            <Mailbox />
            <DeviceLog {...preview} />
          </>
        )}
      </aside>
    </div>
  );
}
