import { Ellipse, G, Path } from "react-native-svg";

/** The high-wing trainer, about 100 by 42 units, to place inside an Svg. */
export default function TrainerShape({ bodyColor, windowColor, transform }) {
  return (
    <G transform={transform} fill={bodyColor}>
      <Path d="M2 1h6l11 15 22-2 4-5h19l8 8 15 1q6 1 6 5t-6 6q-14 3-30 2L7 23z" />
      <Path d="M39 8q16-5 28-1 2 3-2 3H40zM0 20q10-2 20 0-10 3-20 0z" />
      <Path d="M94 10q2 13 0 26-2-13 0-26zM92 20l7 3-7 3zM55 30h3l-1 7h-2zM81 29h2l1 8h-2z" />
      <Ellipse cx={55} cy={38} rx={6} ry={3} />
      <Ellipse cx={82} cy={38} rx={5} ry={2.8} />
      <Path d="M47 12h8v6H43zM57 12h6l6 6H57z" fill={windowColor} />
    </G>
  );
}
