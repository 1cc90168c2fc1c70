import { fitCamera, getWorldSize, projectCoordinates, unprojectPoint } from '../map-camera';

const SIZE = { width: 390, height: 400 };
const INCIDENT = { lat: 44.5236, lng: -89.5746 };

test('unprojectPoint inverts projectCoordinates', () => {
  expect(unprojectPoint(projectCoordinates(INCIDENT))).toEqual({
    lat: expect.closeTo(INCIDENT.lat, 8),
    lng: expect.closeTo(INCIDENT.lng, 8),
  });
});

test('a single target is shown at street level', () => {
  expect(fitCamera([INCIDENT], SIZE).zoom).toBe(15);
});

test.each([
  { lat: 44.9, lng: -89.57 },
  { lat: 44.52, lng: -88.1 },
])('the camera keeps %j inside the view', (target) => {
  const camera = fitCamera([INCIDENT, target], SIZE);

  const [center, point] = [camera, target].map(projectCoordinates);
  const worldSize = getWorldSize(camera.zoom);
  expect(Math.abs(point.x - center.x) * worldSize).toBeLessThan(SIZE.width / 2);
  expect(Math.abs(point.y - center.y) * worldSize).toBeLessThan(SIZE.height / 2);
});
