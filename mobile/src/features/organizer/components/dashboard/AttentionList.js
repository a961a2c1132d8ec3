import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/Badge.js';
import { RowGroup } from '../../../../components/Card.js';
import { Icon } from '../../../../components/Icon.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Section } from '../../../../components/Section.js';
import { Row } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { useIsTextLarge } from '../../../../components/useIsTextLarge.js';

/** `items` come from `useAttentionItems`. */
export function AttentionList({ items }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  if (items.length === 0) return null;
  return (
    <Section title={t('organizer.attention.title')} trailing={<Badge tone="strong" label={String(items.length)} />}>
      <RowGroup>
        {items.map(({ key, actionLabel, ...row }) => (
          <ListRow
            key={key}
            {...row}
            trailing={
              <Row>
                {!isTextLarge && (
                  <Text variant="label" weight={700} color="accentText" maxFontSizeMultiplier={1.2}>
                    {actionLabel}
                  </Text>
                )}
                <Icon name="chevron-right" size={18} color="accentText" />
              </Row>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
