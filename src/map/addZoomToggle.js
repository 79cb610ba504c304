/** A tap on the map or on its button returns to the pin and switches between the two zooms. */
export function addZoomToggle(map, {pin, overviewZoom, closeUpZoom}) {
  const button = document.getElementById('zoom-button');
  const isZoomedIn = () => map.getZoom() > (overviewZoom + closeUpZoom) / 2;
  const toggleZoom = () => map.setView(pin, isZoomedIn() ? overviewZoom : closeUpZoom);
  const updateButton = () => {
    button.classList.toggle('is-zoomed-in', isZoomedIn());
    button.setAttribute('aria-label', isZoomedIn() ? 'Show the surroundings' : 'Zoom to the saved spot');
  };

  button.addEventListener('click', toggleZoom);
  map.on({click: toggleZoom, zoomend: updateButton});
  updateButton();
  button.hidden = false;
}
