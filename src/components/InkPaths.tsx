import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { InkPath } from '../model/sketch/path';

interface Props {
  readonly paths: readonly InkPath[];
}

/** Goes inside an `Svg`. */
export function InkPaths({ paths }: Props): ReactElement {
  return (
    <>
      {paths.map((path, depth) => (
        // eslint-disable-next-line @eslint-react/no-array-index-key -- ink only comes and goes at the top of the pile
        <InkLine key={depth} {...path} />
      ))}
    </>
  );
}

function InkLine({ d, color, width }: InkPath): ReactElement {
  return (
    <Path
      d={d}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}
