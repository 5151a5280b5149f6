// The part of YouTube's IFrame Player API that the app uses.
(() => {
  const embedPage = new URL('embed', document.currentScript.src);

  class Player {
    constructor(target, { videoId, width, height, events }) {
      this.frame = Object.assign(document.createElement('iframe'), {
        src: `${embedPage}?v=${videoId}`,
        title: 'Video player',
        allow: 'autoplay; fullscreen',
        frameBorder: '0',
        width,
        height,
      });
      this.relay = ({ source, data }) => {
        if (source === this.frame.contentWindow) events[data.event]?.({ data: data.info });
      };
      window.addEventListener('message', this.relay);
      target.replaceWith(this.frame);
    }

    destroy() {
      window.removeEventListener('message', this.relay);
      this.frame.remove();
    }
  }

  window.YT = { Player };
  window.onYouTubeIframeAPIReady();
})();
