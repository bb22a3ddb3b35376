import type { Tone } from '@tiltwatch/design-tokens';

export function StatusPill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  return (
    <span className="pill" data-tone={tone}>
      {label}
    </span>
  );
}

export function OnOffPill({
  name,
  on,
  tone = 'primary',
}: {
  name: string;
  on: boolean;
  tone?: Tone;
}) {
  return <StatusPill label={`${name} ${on ? 'on' : 'off'}`} tone={on ? tone : 'neutral'} />;
}
