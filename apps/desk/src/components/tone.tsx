import { Stack, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { AriaRole, ReactElement, ReactNode } from 'react';

export type Tone = 'accent' | 'neutral' | 'warning' | 'danger';

interface CalloutProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  role?: AriaRole;
  children?: ReactNode;
}

export function Tag({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <span className="tag" data-tone={tone}>
      {children}
    </span>
  );
}

export function IconTile({ tone, icon: Icon }: { tone: Tone; icon: LucideIcon }): ReactElement {
  return (
    <span className="icon-tile" data-tone={tone}>
      <Icon />
    </span>
  );
}

export function Callout({ tone, icon: Icon, title, role, children }: CalloutProps): ReactElement {
  return (
    <div className="callout" data-tone={tone} role={role}>
      <Icon />
      <Stack gap={4} flex={1} miw={0} align="flex-start">
        <Text fw={600} c="var(--tone)">
          {title}
        </Text>
        {children}
      </Stack>
    </div>
  );
}
