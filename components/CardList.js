import { Children, Fragment } from "react";
import Card from "./Card";
import Divider from "./Divider";

/** A card with a divider between its children. A virtualized list uses CardSegment instead. */
export default function CardList({ children, style }) {
  return (
    <Card isPadded={false} style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider isInset />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
