import {useRef} from 'react';
import logoUrl from '../../src/assets/logo.png?url';
import {buildSeedUrl, type Seed} from '../seedParameter';
import {PhoneFrame} from './PhoneFrame';

const SEED_OPTIONS: {seed: Seed; label: string; description: string}[] = [
  {
    seed: 'sample',
    label: 'Sample data',
    description: 'A year at a small store',
  },
  {seed: 50_000, label: '50,000 rows', description: 'A year at a busy counter'},
  {seed: 'empty', label: 'Reset', description: 'A fresh install'},
];

/** The wide layout: the app in a phone frame, beside the data controls. */
export function PreviewPage({initialAppUrl}: {initialAppUrl: string}) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  function loadSeed(seed: Seed) {
    iframeRef.current?.contentWindow?.location.replace(buildSeedUrl(seed));
  }

  return (
    <main className="preview-page">
      <PhoneFrame>
        <iframe ref={iframeRef} title="Talakita app" src={initialAppUrl} />
      </PhoneFrame>
      <section className="preview-controls">
        <link rel="icon" href={logoUrl} />
        <img src={logoUrl} alt="" width={48} height={48} />
        <h1>Talakita</h1>
        <p>The offline ledger for e-wallet and loading counters.</p>
        <h2>Preview data</h2>
        {SEED_OPTIONS.map(({seed, label, description}) => (
          <button key={seed} aria-label={label} onClick={() => loadSeed(seed)}>
            <strong>{label}</strong>
            <span>{description}</span>
          </button>
        ))}
        <small>Each of these replaces the data saved in this browser.</small>
      </section>
    </main>
  );
}
