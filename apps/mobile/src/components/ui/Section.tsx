import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column, layoutStyles, Row } from './Layout';

interface SectionProps {
  title: string;
  /** A small control beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column role="group" aria-label={title}>
      <Row wraps style={layoutStyles.spread}>
        <AppText variant="section" headingLevel={2} style={layoutStyles.shrink}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}
