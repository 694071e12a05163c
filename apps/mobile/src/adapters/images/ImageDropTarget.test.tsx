import { MAX_IMAGE_BYTE_SIZE } from '@pinfold/domain';
import { render, screen } from '@testing-library/react-native';
import { ImageDropTarget } from './ImageDropTarget';

const handlers = { onImageDrop: jest.fn(), onDropError: jest.fn(), onHoverChange: jest.fn() };

function renderNativeProps() {
  render(<ImageDropTarget {...handlers}>{null}</ImageDropTarget>);
  return screen.root.props;
}

it('passes the size limit to the native view', () => {
  expect(renderNativeProps().maxByteSize).toBe(MAX_IMAGE_BYTE_SIZE);
});

it('reports a dropped image', () => {
  renderNativeProps().onImageDrop({
    nativeEvent: { uri: 'file:///a.jpg', byteSize: 900, target: 7 },
  });

  expect(handlers.onImageDrop).toHaveBeenCalledWith({ uri: 'file:///a.jpg', byteSize: 900 });
});

it('reports hovering', () => {
  renderNativeProps().onHoverChange({ nativeEvent: { isHovering: true } });

  expect(handlers.onHoverChange).toHaveBeenCalledWith(true);
});

it('reports a failed drop', () => {
  renderNativeProps().onDropError({ nativeEvent: { message: 'disk full' } });

  expect(handlers.onDropError).toHaveBeenCalledWith();
});
