import { render, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { ZoomGroup } from '../ZoomGroup';

test('a React render gives the native group the matrix of the zoom', async () => {
  await render(
    <ZoomGroup transform={makeMutable({ scale: 2, x: -30, y: -40 })} testID="group">
      {null}
    </ZoomGroup>,
  );

  const [scaleX, , , scaleY, x, y] = screen.getByTestId('group').props.matrix;
  expect({ scaleX, scaleY, x, y }).toEqual({ scaleX: 2, scaleY: 2, x: -30, y: -40 });
});
