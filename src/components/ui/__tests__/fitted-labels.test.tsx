import { render, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { TileChoiceField } from '@/components/forms/choice-fields';
import { SegmentedControl } from '@/components/ui/segmented-control';

const OPTIONS = [{ value: 'hazmat', label: 'Hazmat' }];
const FITTED_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

test("a segment's label shrinks to fit one line", () => {
  render(<SegmentedControl options={OPTIONS} value="hazmat" onChange={jest.fn()} />);

  expect(screen.getByText('Hazmat').props).toMatchObject(FITTED_PROPS);
});

test("a tile's label shrinks to fit one line", () => {
  const { control } = renderHook(() => useForm()).result.current;

  render(<TileChoiceField control={control} name="type" label="Type" options={OPTIONS} />);

  expect(screen.getByText('Hazmat').props).toMatchObject(FITTED_PROPS);
});
