import type { CodegenTypes, HostComponent, ViewProps } from 'react-native';
import { codegenNativeComponent } from 'react-native';

export interface NativeProps extends ViewProps {
  /** Android stops copying a larger file, and reports a `byteSize` just above this limit. */
  maxByteSize: CodegenTypes.Int32;
  onHoverChange: CodegenTypes.DirectEventHandler<{ isHovering: boolean }>;
  onImageDrop: CodegenTypes.DirectEventHandler<{ uri: string; byteSize: CodegenTypes.Double }>;
  onDropError: CodegenTypes.DirectEventHandler<{ message: string }>;
}

export default codegenNativeComponent<NativeProps>(
  'PinfoldImageDropView',
) as HostComponent<NativeProps>;
