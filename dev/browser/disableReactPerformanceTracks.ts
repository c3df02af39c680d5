// Where console.timeStamp exists, React's development build writes each changed prop to the
// browser's performance panel. On the web every Skia object refers to CanvasKit's whole heap, and
// listing that throws a RangeError. React checks for the method once, when it loads.
Reflect.deleteProperty(console, 'timeStamp');
