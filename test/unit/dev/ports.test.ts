import { getPorts, getPortsForApp } from '../../../dev/ports';

test('backends at different offsets share no port', () => {
  const ports = Array.from({ length: 101 }, (_, index) => Object.values(getPorts(index * 50))).flat();

  expect(new Set(ports).size).toBe(ports.length);
});

test('the app finds its backend from the port that served it', () => {
  expect(getPortsForApp(8381)).toMatchObject({ auth: 9399, functions: 5301 });
});
