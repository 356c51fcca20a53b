// Has another driver report something ahead of the simulated car.

import axios from 'axios';
import { useState } from 'react';
import type { ReportType } from '../../src/services/api.generated';
import type { PreviewHandle } from '../browser/previewHandle';

const DISTANCE_AHEAD_M = 450;
const REPORT_LABELS = {
  police: 'Police',
  accident: 'Crash',
  hazard: 'Hazard',
  traffic_jam: 'Traffic',
  roadworks: 'Roadworks',
  closure: 'Closure',
} satisfies Partial<Record<ReportType, string>>;

export function SecondDriverControls({ car }: PreviewHandle) {
  const [status, setStatus] = useState('');

  async function reportAhead(type: string): Promise<void> {
    try {
      await axios.post('/api/dev/reports', {
        type,
        ...car.getPoseAhead(DISTANCE_AHEAD_M),
      });
      setStatus(`Reported ${DISTANCE_AHEAD_M} m ahead.`);
    } catch (error) {
      setStatus(String(error));
    }
  }

  return (
    <section>
      <h2>Another driver reports ahead</h2>
      <div className="buttons">
        {Object.entries(REPORT_LABELS).map(([type, label]) => (
          <button key={type} onClick={() => reportAhead(type)}>
            {label}
          </button>
        ))}
      </div>
      {status && <p role="status">{status}</p>}
    </section>
  );
}
