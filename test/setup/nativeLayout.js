/* global jest */

// Jest lays nothing out, so whatever measures a view gets these sizes.
const mockListFrame = { x: 0, y: 0, width: 400, height: 900 };
const mockRowFrame = { x: 0, y: 0, width: 400, height: 44 };
const mockCanvasFrame = { x: 0, y: 0, width: 390, height: 700 };

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockListFrame,
  measureFirstChildLayout: () => mockListFrame,
  measureItemLayout: () => mockRowFrame,
}));

// The preset's View has only the methods of the legacy architecture.
const { Dimensions, View } = require('react-native');
View.prototype.getBoundingClientRect = function () {
  return this.props.testID === 'canvas-frame'
    ? { ...mockCanvasFrame, width: Math.min(mockCanvasFrame.width, Dimensions.get('window').width) }
    : mockRowFrame;
};
