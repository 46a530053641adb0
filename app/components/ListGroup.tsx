import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from '../platform/View';
import { Text } from './Text';

/** A titled card whose children are separated by hairlines. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          color="primary"
          className="font-semibold"
        >
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-control bg-surface">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <View className="mx-4 h-px bg-border" />}
              {child}
            </Fragment>
          ))}
      </View>
    </View>
  );
}
