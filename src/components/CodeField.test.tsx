import {fireEvent, render, screen} from '@testing-library/react-native';
import {CodeField} from './CodeField';

function changeText(value, text) {
  const handlers = {onChangeText: jest.fn(), onComplete: jest.fn()};
  render(<CodeField label="Code" value={value} {...handlers} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return handlers;
}

test.each(['407193', '407 193', ' 407-193 ', 'Valid for 5 minutes: 407193.'])(
  'completes with a code pasted as "%s"',
  text => {
    expect(changeText('', text).onComplete).toHaveBeenCalledWith('407193');
  },
);

test('replaces typed digits with a pasted code', () => {
  expect(changeText('12', '12407193').onComplete).toHaveBeenCalledWith(
    '407193',
  );
});

test('does not complete with five digits', () => {
  const {onChangeText, onComplete} = changeText('4071', '40719');
  expect(onChangeText).toHaveBeenCalledWith('40719');
  expect(onComplete).not.toHaveBeenCalled();
});

test('ignores a seventh digit', () => {
  const {onChangeText, onComplete} = changeText('407193', '4071935');
  expect(onChangeText).toHaveBeenCalledWith('407193');
  expect(onComplete).not.toHaveBeenCalled();
});
