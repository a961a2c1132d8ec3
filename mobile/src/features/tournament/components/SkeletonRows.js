import { RowGroup } from '../../../components/Card.js';
import { SkeletonBlock } from '../../../components/Skeleton.js';
import { Column, Row } from '../../../components/Stack.js';

const NAME_WIDTHS = ['60%', '45%', '70%'];

/** A card of `rowCount` loading rows, each a crest or avatar of `leadingSize`, a name and a number. */
export function SkeletonRows({ rowCount, leadingSize }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" padding="md">
          <SkeletonBlock width={leadingSize} height={leadingSize} borderRadius={leadingSize / 2} />
          <Column isFlexible>
            <SkeletonBlock width={NAME_WIDTHS[index % NAME_WIDTHS.length]} />
          </Column>
          <SkeletonBlock width={24} height={18} />
        </Row>
      ))}
    </RowGroup>
  );
}
