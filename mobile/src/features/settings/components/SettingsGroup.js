import { RowGroup } from '../../../components/Card.js';
import { Section } from '../../../components/Section.js';

/** A titled card of `ListRow`s. */
export function SettingsGroup({ title, children }) {
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
