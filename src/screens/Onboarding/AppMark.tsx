import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createAppMarkSvg } from '../../../libs/styles/appMark';

const SIZE = 76;

export function AppMark(): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml
        xml={createAppMarkSvg({ viewSize: SIZE, cornerRadius: 20 })}
        width={SIZE}
        height={SIZE}
      />
    </View>
  );
}
