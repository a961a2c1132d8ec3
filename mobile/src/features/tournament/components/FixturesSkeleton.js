import { Card } from '../../../components/Card.js';
import { SkeletonBlock, SkeletonPage } from '../../../components/Skeleton.js';
import { Row } from '../../../components/Stack.js';

const CHIP_WIDTHS = [48, 48, 88, 48];
const NAME_WIDTHS = ['55%', '40%'];

export function FixturesSkeleton() {
  return (
    <SkeletonPage>
      <Row gap="sm">
        {CHIP_WIDTHS.map((width, index) => (
          <SkeletonBlock key={index} width={width} height={36} borderRadius={18} />
        ))}
      </Row>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} gap="md" padding="lg">
          {NAME_WIDTHS.map((width) => (
            <Row key={width} gap="sm">
              <SkeletonBlock width={26} height={30} />
              <SkeletonBlock width={width} />
            </Row>
          ))}
        </Card>
      ))}
    </SkeletonPage>
  );
}
