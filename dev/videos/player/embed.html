<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Stand-in player</title>
  <style>
    html,
    body,
    video {
      display: block;
      width: 100%;
      height: 100%;
      margin: 0;
      background: #000;
    }
  </style>
  <video controls autoplay muted playsinline></video>
  <script type="module">
    // Every video is the same touchdown, drawn as it plays.
    const PLAY_MS = 6000;
    const CELEBRATION_MS = 2000;
    // Each path is a start, a bend and an end.
    const LINEMEN = [210, 240, 270, 300, 330];
    const OFFENSE = [
      ...LINEMEN.map((y) => [230, y, 200, y, 205, y + (y - 270) / 3]),
      [170, 270, 90, 270, 130, 250],
      [230, 90, 720, 60, 880, 210],
      [230, 450, 620, 470, 560, 330],
      [225, 390, 430, 380, 420, 490],
    ];
    const DEFENSE = [
      ...LINEMEN.slice(1).map((y) => [262, y - 15, 228, y - 15, 232, y - 15 + (y - 285) / 3]),
      [300, 95, 660, 90, 825, 175],
      [300, 445, 640, 440, 590, 350],
      [350, 300, 450, 360, 450, 465],
      [520, 250, 640, 300, 820, 250],
    ];
    const THROW = [125, 265, 500, 60, 880, 210];

    const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 540 });
    const pen = canvas.getContext('2d');

    function mark([x0, y0, x1, y1, x2, y2], t, color, width = 13, height = width) {
      const along = (a, b, c) => (1 - t) ** 2 * a + 2 * t * (1 - t) * b + t ** 2 * c;
      pen.fillStyle = color;
      pen.beginPath();
      pen.ellipse(along(x0, x1, x2), along(y0, y1, y2), width, height, 0, 0, 2 * Math.PI);
      pen.fill();
    }

    function drawField() {
      for (let x = 0; x < 960; x += 120) {
        pen.fillStyle = x === 840 ? '#12305f' : x % 240 ? '#1f7a45' : '#1b6d3d';
        pen.fillRect(x, 0, 120, 540);
        pen.fillStyle = '#ffffff70';
        pen.fillRect(x, 0, 3, 540);
      }
      for (let x = 0; x < 840; x += 24) {
        for (const y of [8, 190, 338, 520]) pen.fillRect(x, y, 2, 12);
      }
    }

    function draw() {
      const t = Math.min((performance.now() % (PLAY_MS + CELEBRATION_MS)) / PLAY_MS, 1);
      drawField();
      for (const path of DEFENSE) mark(path, t, '#f8fafd');
      for (const path of OFFENSE) mark(path, t, '#f6be3e');
      if (t > 0.55) mark(THROW, (t - 0.55) / 0.45, '#7a3b16', 12, 7);
      if (t < 1) return;
      Object.assign(pen, { fillStyle: '#fff', font: '900 96px sans-serif', textAlign: 'center' });
      pen.fillText('TOUCHDOWN', 480, 300);
    }

    const { error } = await (await fetch(`playability${location.search}`)).json();
    parent.postMessage(error ? { event: 'onError', info: error } : { event: 'onReady' }, '*');
    if (!error) {
      setInterval(draw, 40);
      document.querySelector('video').srcObject = canvas.captureStream();
    }
  </script>
</html>
